/** Makes the call in this process. Resolves to `{result}`, or to `{thrown}` with the error's fields. */
export const perform = async ({ url, name, args }) => {
  const work = (await import(url))[name];
  return work(...args).then(
    (result) => ({ result }),
    (error) => ({ thrown: { ...error, message: error.message } }),
  );
};
