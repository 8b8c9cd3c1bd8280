import { screen } from 'expo-router/testing-library';
import { buildCoverLetter, buildResume } from '../support/builders';
import { fillField, pressButton, pressControl, restartApp, waitForWrites } from '../support/renderApp';
import { renderResumeRoute } from '../support/renderResumeRoute';

const letter = buildCoverLetter({ addressee: 'Ms Alvarez', company: 'Acme', body: 'I admire {company}.' });
const coverLetters = [letter];

async function selectLetter(name: string) {
  await pressButton('Letter');
  await pressControl('radio', name);
}

it('passes the recipient, the prefilled subject and the latest letter to the mail app', async () => {
  const olderLetter = buildCoverLetter({ body: 'An older letter.', updatedAt: '2020-01-01T00:00:00.000Z' });
  const { mailComposer } = await renderResumeRoute('email', { coverLetters: [olderLetter, letter] });

  await fillField('To (optional)', 'jobs@example.com ');
  await pressButton('Open in mail app');

  expect(mailComposer.messages).toMatchObject([
    {
      recipients: ['jobs@example.com'],
      subject: 'Application – Maya Okonedo',
      body: 'Dear Ms Alvarez,\n\nI admire Acme.',
    },
  ]);
});

it('shows the edited company and addressee in the excerpt', async () => {
  await renderResumeRoute('email', { coverLetters });

  await fillField('Company', 'Lumen');
  await fillField('Addressee', 'Mr Chen');

  expect(screen.getByText('Dear Mr Chen, I admire Lumen.')).toBeOnTheScreen();
});

it('leaves the saved letter unchanged', async () => {
  const { keyValueStore } = await renderResumeRoute('email', { coverLetters });

  await fillField('Company', 'Lumen');
  await pressButton('Open in mail app');
  await waitForWrites();

  expect(JSON.parse(keyValueStore.entries.get('coverLetters') ?? '')).toMatchObject({ coverLetters });
});

it('sends new text with its placeholders filled', async () => {
  const { mailComposer } = await renderResumeRoute('email', { coverLetters });

  await selectLetter('New text');
  await fillField('Your letter', 'From {FULLNAME}');
  await pressButton('Open in mail app');

  expect(mailComposer.messages[0]?.body).toBe('From Maya Okonedo');
});

it('sends the resume alone when no letter is chosen', async () => {
  const { mailComposer } = await renderResumeRoute('email', { coverLetters });

  await selectLetter('No cover letter');
  await pressButton('Open in mail app');

  expect(mailComposer.messages).toMatchObject([{ body: '', attachments: [{ fileName: 'Maya_Okonedo_Resume.pdf' }] }]);
});

it('asks for a company that only the subject mentions', async () => {
  const { mailComposer } = await renderResumeRoute('email');

  await fillField('Subject', 'Joining {Company}');
  await pressButton('Open in mail app');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the company’s name');
  expect(mailComposer.messages).toHaveLength(0);
});

describe('a letter as PDF', () => {
  it('is attached after the resume', async () => {
    const { mailComposer } = await renderResumeRoute('email', { coverLetters });

    await pressControl('radio', 'As attached PDF');
    await pressButton('Open in mail app');

    expect(mailComposer.messages[0]?.attachments).toMatchObject([
      { fileName: 'Maya_Okonedo_Resume.pdf' },
      { fileName: 'Maya_Okonedo_Cover_Letter.pdf', text: expect.stringContaining('I admire Acme.') },
    ]);
  });

  it('is previewed with the company of this email, even while the recipient is incomplete', async () => {
    await renderResumeRoute('email', { coverLetters });
    await fillField('To (optional)', 'jobs@');
    await fillField('Company', 'Lumen');

    await pressControl('radio', 'As attached PDF');
    await pressButton('Preview the letter PDF');

    expect(screen.getByTestId('html-view').props.html).toContain('I admire Lumen.');
  });

  it('asks for the company before it is previewed', async () => {
    await renderResumeRoute('email', { coverLetters: [{ ...letter, company: '' }] });

    await pressControl('radio', 'As attached PDF');
    await pressButton('Preview the letter PDF');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the company’s name');
  });

  it('stops the email when it cannot be printed', async () => {
    const { mailComposer, modes } = await renderResumeRoute('email', { coverLetters });
    modes.pdfPrinter = 'failing';

    await pressControl('radio', 'As attached PDF');
    await pressButton('Open in mail app');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not create PDF, try again');
    expect(mailComposer.messages).toHaveLength(0);
  });

  it('explains a link to the preview when there is no letter', async () => {
    await renderResumeRoute('letter-preview');

    expect(screen.getByText('No letter to preview')).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  it('is restored after termination', async () => {
    const resume = buildResume();
    const services = await renderResumeRoute('email', { resume });
    await selectLetter('New text');
    await fillField('Your letter', 'Half a sent');
    await waitForWrites();

    await restartApp(services, `/resume/${resume.id}/email`);

    expect(screen.getByLabelText('Your letter')).toHaveDisplayValue('Half a sent');
  });

  it('is kept while another letter is selected', async () => {
    await renderResumeRoute('email');
    await selectLetter('New text');
    await fillField('Your letter', 'Half a sent');

    await selectLetter('No cover letter');
    await selectLetter('New text');

    expect(screen.getByLabelText('Your letter')).toHaveDisplayValue('Half a sent');
  });

  it('is not discarded without a question', async () => {
    await renderResumeRoute('preview');
    await pressButton('Email');
    await fillField('Subject', 'Product role');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
