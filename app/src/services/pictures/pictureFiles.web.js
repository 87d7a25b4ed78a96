// A page served over plain HTTP has no cache storage. Its pictures are then kept for the visit only.
const openCache = () => globalThis.caches?.open("kept-pictures");

const pictureFiles = {
  list: async () => {
    const cache = await openCache();
    const load = async (request) => [
      request.url.split("/").pop(),
      URL.createObjectURL(await (await cache.match(request)).blob()),
    ];
    return new Map(await Promise.all(((await cache?.keys()) ?? []).map(load)));
  },
  write: async (name, response) => {
    const picture = await response.blob();
    await (await openCache())?.put(`/${name}`, new Response(picture));
    return URL.createObjectURL(picture);
  },
  remove: async (name) => (await openCache())?.delete(`/${name}`),
};

export default pictureFiles;
