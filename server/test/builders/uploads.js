/** A multipart body that holds `content` as its `file`. */
export const fileForm = (content, name = "upload") => {
  const form = new FormData();
  form.append("file", new Blob([content]), name);
  return form;
};
