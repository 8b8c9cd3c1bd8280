import { createLayoutEngine, type MeasureRequest } from './layoutEngine';

const measurements = { main: [], sidebar: [] };
const request: MeasureRequest = {
  fonts: [{ cssFamily: 'inter-latin', weight: 400, style: 'normal', fileName: 'inter.woff2', base64: 'FONTDATA' }],
  language: 'en',
  stylesheet: '',
  pageHtml: '',
  minSplitLineCount: 4,
};

it('sends a font only with the first request that needs it', async () => {
  const evaluateScript = jest.fn().mockResolvedValue(measurements);
  const engine = createLayoutEngine(evaluateScript);

  await engine.measureBlocks(request);
  await engine.measureBlocks(request);

  expect(evaluateScript.mock.calls.map(([expression]) => expression.includes('FONTDATA'))).toEqual([true, false]);
});

it('sends a font again after a failed request', async () => {
  const evaluateScript = jest.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue(measurements);
  const engine = createLayoutEngine(evaluateScript);

  await expect(engine.measureBlocks(request)).rejects.toThrow('Timeout');
  await engine.measureBlocks(request);

  expect(evaluateScript).toHaveBeenLastCalledWith(expect.stringContaining('FONTDATA'));
});
