import { mapInSlices } from './progress';

describe('mapInSlices', () => {
  afterEach(() => jest.restoreAllMocks());

  it('reports progress whenever a time slice has expired', async () => {
    let timestamp = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => timestamp);
    const onProgress = jest.fn();

    await mapInSlices([0, 100, 0, 100], durationMs => (timestamp += durationMs), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});
