import { addDays } from 'date-fns/addDays';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';
import { removeCoverLetter, saveCoverLetter } from '../../src/store/coverLetterStore';
import { buildCoverLetter, NOW } from '../support/builders';
import { mockAppState } from '../support/mockAppState';
import { fillField, pressButton, renderApp, restartApp, waitForWrites } from '../support/renderApp';

const letter = buildCoverLetter({
  title: 'Product roles',
  company: 'Acme',
  body: 'Dear Ms Ito,\n\nI admire {company}.',
});

describe('the list', () => {
  it('shows the empty state without letters', async () => {
    await renderApp({ url: '/letters' });

    expect(screen.getByText('No cover letters')).toBeOnTheScreen();
  });

  it('shows the company, the edit date and the text after the greeting on a card', async () => {
    await renderApp({ url: '/letters', coverLetters: [letter] });

    expect(screen.getByRole('button', { name: 'Product roles' })).toHaveTextContent(
      /AcmeEdited today, \d\d:\d\dI admire Acme\.$/,
    );
  });

  it('updates the edit date when the app returns to the foreground on the next day', async () => {
    const emitAppState = mockAppState();
    await renderApp({ url: '/letters', coverLetters: [buildCoverLetter({ updatedAt: NOW.toISOString() })] });
    jest.setSystemTime(addDays(NOW, 1));

    await emitAppState('active');

    expect(screen.getByText('Edited yesterday')).toBeOnTheScreen();
  });

  it('shows a created letter after a restart', async () => {
    const services = await renderApp({ url: '/letters' });
    await pressButton('Create cover letter');
    await fillField('Title', 'Referral');
    await fillField('Letter', 'Sam suggested I write.');
    await pressButton('Save');
    await waitForWrites();

    await restartApp(services, '/letters');

    expect(screen.getByRole('button', { name: 'Referral' })).toHaveTextContent(/Sam suggested I write/);
  });

  it('replaces an edited letter', async () => {
    await renderApp({ url: '/letters', coverLetters: [letter] });

    await pressButton('Product roles');
    await fillField('Title', 'Design roles');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Design roles' })).toBeOnTheScreen();
    expect(screen.getByText('1 on this phone')).toBeOnTheScreen();
  });

  it('duplicates a letter under a new title', async () => {
    await renderApp({ url: '/letters', coverLetters: [letter] });

    await pressButton('Actions for Product roles');
    await pressButton('Duplicate');

    expect(screen.getByRole('button', { name: 'Product roles (copy)' })).toBeOnTheScreen();
    expect(screen.getByText('2 on this phone')).toBeOnTheScreen();
  });

  it('labels the New letter button again after a scrolled list was emptied', async () => {
    await renderApp({ url: '/letters', coverLetters: [letter] });
    fireEvent.scroll(screen.UNSAFE_getByType(FlatList), { nativeEvent: { contentOffset: { y: 200 } } });

    await act(async () => removeCoverLetter(letter.id));
    await act(async () => saveCoverLetter(letter));

    expect(screen.getByText('New letter')).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 'No cover letters'],
    ['Cancel', '1 on this phone'],
  ])('answering the delete question with %s shows "%s"', async (answer, expectedText) => {
    await renderApp({ url: '/letters', coverLetters: [letter] });

    await pressButton('Actions for Product roles');
    await pressButton('Delete');
    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  function selectText(start: number, end: number) {
    fireEvent(screen.getByLabelText('Letter'), 'selectionChange', { nativeEvent: { selection: { start, end } } });
  }

  it('requires a title and a body', async () => {
    await renderApp({ url: '/letter/new' });

    await pressButton('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Write your letter, or pick a starter')).toBeOnTheScreen();
  });

  it('fills the body and an empty title from a starter', async () => {
    await renderApp({ url: '/letter/new' });

    await pressButton('Internship starter');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Internship letter');
    expect(screen.getByLabelText('Letter')).toHaveDisplayValue(/join \{company\} as an intern/);
  });

  it('keeps a typed title when a starter is chosen', async () => {
    await renderApp({ url: '/letter/new' });
    await fillField('Title', 'Banks');

    await pressButton('First job starter');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Banks');
  });

  it('inserts consecutive placeholders at the cursor', async () => {
    await renderApp({ url: '/letter/new' });
    await fillField('Letter', 'Join  today');
    selectText(5, 5);

    await pressButton('Insert {company}');
    await pressButton('Insert {fullName}');

    expect(screen.getByLabelText('Letter')).toHaveDisplayValue('Join {company}{fullName} today');
  });

  it('replaces selected text with a placeholder', async () => {
    await renderApp({ url: '/letter/new' });
    await fillField('Letter', 'Join Acme today');
    selectText(5, 9);

    await pressButton('Insert {company}');

    expect(screen.getByLabelText('Letter')).toHaveDisplayValue('Join {company} today');
  });

  it('appends a placeholder to a body that has had no cursor', async () => {
    await renderApp({ url: `/letter/${letter.id}`, coverLetters: [letter] });

    await pressButton('Insert {fullName}');

    expect(screen.getByLabelText('Letter')).toHaveDisplayValue(/\{company\}\.\{fullName\}$/);
  });

  it('restores an unsaved letter after termination', async () => {
    const services = await renderApp({ url: '/letter/new' });
    await fillField('Letter', 'Half a sent');
    await waitForWrites();

    await restartApp(services, '/letter/new');

    expect(screen.getByLabelText('Letter')).toHaveDisplayValue('Half a sent');
  });

  it('explains a link to a missing letter', async () => {
    await renderApp({ url: '/letter/deleted' });

    expect(screen.getByText('Cover letter not found')).toBeOnTheScreen();
  });
});
