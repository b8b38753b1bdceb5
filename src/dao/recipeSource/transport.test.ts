import {createHttpSource} from './httpSource';

test("a phone's fetch is told to use no cookie, redirect or cache", async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await expect(createHttpSource('https://api.example').fetchRecipes('lunch')).rejects.toThrow(
    'offline',
  );
  expect(fetch).toHaveBeenCalledWith(
    'https://api.example/recipes?mealType=lunch',
    expect.objectContaining({
      credentials: 'omit',
      redirect: 'manual',
      headers: {Accept: 'application/json', 'Cache-Control': 'no-cache, no-store'},
    }),
  );
  fetch.mockRestore();
});
