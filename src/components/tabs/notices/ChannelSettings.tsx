import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAIL_TOPICS,
  NOTICE_TOPICS,
  type NoticeTopic,
} from '../../../../domain/notices/types';
import type {UserSettings} from '../../../../domain/settings/types';
import {useIsPlayer} from '../../../hooks/accounts/useAccount';
import {useUpdateSettings} from '../../../hooks/settings/useSettings';
import {toggleItem} from '../../../utils/toggleItem';
import SwitchRow from '../../ui/SwitchRow';
import SettingsSection from '../settings/SettingsSection';
import {TOPIC_ICONS} from './topicIcons';

const CLUB_TOPICS: NoticeTopic[] = [
  'messages',
  'clubs',
  'social',
  'moderation',
];

/** One switch per topic and channel. A club gets no urgent notices, and so no mail. */
export default function ChannelSettings({
  settings,
}: {
  settings: UserSettings;
}): ReactElement {
  const {t} = useTranslation();
  const isPlayer = useIsPlayer();
  const updateSettings = useUpdateSettings();
  const {mutedPushTopics, mutedMailTopics} = settings;
  return (
    <>
      <SettingsSection
        title={t('notices.push.title')}
        footnote={t('notices.push.footnote')}>
        {(isPlayer ? NOTICE_TOPICS : CLUB_TOPICS).map(topic => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            label={t(`notices.topics.${topic}.label`)}
            description={t(`notices.topics.${topic}.description`)}
            value={!mutedPushTopics.includes(topic)}
            onChange={() =>
              updateSettings({
                mutedPushTopics: toggleItem(mutedPushTopics, topic),
              })
            }
          />
        ))}
      </SettingsSection>
      {isPlayer && (
        <SettingsSection
          title={t('notices.mail.title')}
          footnote={t('notices.mail.footnote')}>
          {MAIL_TOPICS.map(topic => (
            <SwitchRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              label={t(`notices.mail.${topic}`)}
              value={!mutedMailTopics.includes(topic)}
              onChange={() =>
                updateSettings({
                  mutedMailTopics: toggleItem(mutedMailTopics, topic),
                })
              }
            />
          ))}
        </SettingsSection>
      )}
    </>
  );
}
