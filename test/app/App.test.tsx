import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  within,
} from '@testing-library/react-native';
import App from '../../App';
import ErrorBoundary from '../../src/components/app/ErrorBoundary';
import FeedbackProvider from '../../src/components/app/FeedbackProvider';
import Sheet from '../../src/components/ui/Sheet';
import {useFeedback} from '../../src/hooks/core/useFeedback';
import {createTestPlatform} from './testPlatform';

describe('App', () => {
  it('opens in Turkish on a phone that is not set to English', async () => {
    render(<App platform={createTestPlatform({locale: 'de-DE'})} />);

    expect(
      await screen.findByText('Eksik kadro kalmasın.', {}, {timeout: 60_000}),
    ).toBeOnTheScreen();
  });

  it('keeps the typed address when the phone is offline', async () => {
    render(<App platform={createTestPlatform()} />);
    fireEvent.changeText(
      await screen.findByLabelText('E-mail', {}, {timeout: 60_000}),
      'ali@example.com',
    );

    fireEvent.press(screen.getByRole('button', {name: 'Continue'}));

    expect(
      await screen.findByText("You're offline.", {}, {timeout: 60_000}),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'ali@example.com',
    );
  });
});

describe('ErrorBoundary', () => {
  it('reports a render error and offers a retry', () => {
    const {crashReporter} = createTestPlatform();
    const error = new Error('Render failed');
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    function FailingComponent() {
      throw error;
    }

    render(
      <ErrorBoundary crashReporter={crashReporter}>
        <FailingComponent />
      </ErrorBoundary>,
    );

    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
    expect(
      screen.getByRole('button', {name: /Try again|Tekrar dene/}),
    ).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('FeedbackProvider', () => {
  it('shows a toast inside the open sheet, which covers the screen', () => {
    let feedback;
    function Filters({isOpen}) {
      feedback = useFeedback();
      return <Sheet title="Filters" isOpen={isOpen} onClose={jest.fn()} />;
    }
    render(<Filters isOpen={false} />, {wrapper: FeedbackProvider});
    screen.rerender(<Filters isOpen />);

    act(() => feedback.showToast('Saved'));

    expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Saved')).toBe(
      screen.getByText('Saved'),
    );
  });

  it('cancels a confirmation that another one replaces', async () => {
    const {result} = renderHook(useFeedback, {wrapper: FeedbackProvider});
    const onAnswer = jest.fn();

    for (const title of ['First', 'Second']) {
      await act(async () => {
        void result.current
          .requestConfirmation({title})
          .then(isConfirmed => onAnswer(title, isConfirmed));
      });
    }

    expect(onAnswer.mock.calls).toEqual([['First', false]]);
  });
});
