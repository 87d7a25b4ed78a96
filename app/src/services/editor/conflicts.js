/** What the server now holds, if `error` is its refusal to overwrite a colleague's save. */
export const savedMeanwhile = (error) => error.response?.data.error.current;
