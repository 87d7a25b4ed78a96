/** The request options that send a picked file as the multipart field `file`. */
const fileBody = ({ file }) => {
  const data = new FormData();
  data.append("file", file);
  return { data };
};

export default fileBody;
