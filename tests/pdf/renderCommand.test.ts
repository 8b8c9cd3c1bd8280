import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildExperience, buildResume } from '../support/builders';
import { readPdf } from './support/readPdf';
import { TEMPLATE_IDS } from './support/setUpPipeline';

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'hireleaf-render-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function runRender(args: string[], timeZone = 'UTC') {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/render.ts', '--output-dir', directory, ...args], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
}

function writeInput(content: string): string {
  const inputPath = path.join(directory, 'input.json');
  writeFileSync(inputPath, content);
  return inputPath;
}

const readOutput = (fileName: string) => readFileSync(path.join(directory, fileName));

it('writes a sample PDF for every template when there is no input', () => {
  runRender([]);

  expect(readdirSync(directory).sort()).toEqual(TEMPLATE_IDS.map((id) => `${id}.pdf`).sort());
});

it.each(['America/Los_Angeles', 'Asia/Kolkata'])(
  'prints the dates of a stored resume unchanged in %s',
  async (timeZone) => {
    const resume = buildResume({
      personal: { dateOfBirth: '1999-03-01' },
      experience: [buildExperience({ startMonth: '2020-01' })],
    });

    runRender([writeInput(JSON.stringify(resume)), '--template', 'modern'], timeZone);

    expect((await readPdf(readOutput('modern.pdf'))).text).toMatch(/Born 1 Mar 1999 .* Jan 2020 –/);
  },
);

it('converts JSON Resume to plain text', () => {
  runRender([writeInput('{"basics":{"name":"Ira Castellanos"}}'), '--format', 'txt']);

  expect(readOutput('resume.txt').toString()).toMatch(/Ira Castellanos/i);
});

it('writes one Word file', () => {
  runRender(['--format', 'docx']);

  expect(readdirSync(directory)).toEqual(['resume.docx']);
});

it('fails with the cause when the input is malformed', () => {
  expect(runRender([writeInput('{"basics":')])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not valid JSON'),
  });
});
