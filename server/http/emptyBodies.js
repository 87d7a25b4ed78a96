/** Many clients send a JSON content type on every request, also on a DELETE with no body. */
export const allowEmptyJsonBodies = (app) => {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null) : parseJson(request, body, done),
  );
};
