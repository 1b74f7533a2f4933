interface MailboxEntry {
  to: string;
  subject: string;
  text: string;
  sentAt: number;
}

interface AccountEntry {
  email: string;
  description?: string;
}

const REFRESH_INTERVAL_MS = 1000;

function createElement(
  tagName: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

function renderTextPart(part: string): Node | string {
  if (part.startsWith('http://')) {
    return Object.assign(createElement('a', part), {
      href: part,
      target: '_blank',
    });
  }
  return /^\d{6}$/.test(part) ? createElement('b', part) : part;
}

function renderMail({to, subject, text, sentAt}: MailboxEntry): HTMLElement {
  return createElement(
    'article',
    createElement('b', subject),
    createElement('p', `${to} · ${new Date(sentAt).toLocaleTimeString()}`),
    createElement(
      'p',
      ...text.split(/(http:\/\/\S+|\b\d{6}\b)/).map(renderTextPart),
    ),
  );
}

function renderAccount({
  email,
  description,
}: AccountEntry): HTMLElement | string {
  return description
    ? createElement('p', createElement('b', email), ` · ${description}`)
    : '';
}

/** Keeps the element `id` filled from /dev/`id` while the panel is visible. */
function startSection<Entry>(
  id: string,
  renderEntry: (entry: Entry) => Node | string,
): void {
  const section = document.getElementById(id);
  let renderedJson = '';
  const refreshSection = async (): Promise<void> => {
    if (!section?.checkVisibility()) {
      return;
    }
    const json = await fetch(`/dev/${id}`).then(
      response => response.text(),
      () => renderedJson,
    );
    if (json !== renderedJson) {
      renderedJson = json;
      section.replaceChildren(
        ...(JSON.parse(json) as Entry[]).map(renderEntry),
      );
    }
  };
  void refreshSection();
  setInterval(refreshSection, REFRESH_INTERVAL_MS);
}

export function startSidePanel(): void {
  startSection('accounts', renderAccount);
  startSection('mailbox', renderMail);
}
