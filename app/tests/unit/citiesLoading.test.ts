import { loadCityFinder } from '@/services/cities';

const mockEvaluateTable = jest.fn(() => ({}));
jest.mock('@/services/cities/cities.generated.json', () => mockEvaluateTable());

it('leaves the table unread until the finder is asked for', async () => {
    expect(mockEvaluateTable).not.toHaveBeenCalled();
    await loadCityFinder();
    expect(mockEvaluateTable).toHaveBeenCalledTimes(1);
});
