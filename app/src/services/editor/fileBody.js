import { AxiosError } from "axios";
import { File, UploadType } from "expo-file-system";
import client from "../api/client";

/** iOS capitalises the names of headers. */
const inLowerCase = (headers) =>
  Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

const uploadFromDisk = async ({ uri, mimeType }, config) => {
  const response = await new File(uri)
    .upload(client.getUri(config), {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType,
      // The native side names the content type, with its boundary.
      headers: config.headers.setContentType(false).toJSON(),
      // iOS's default session would wait for a signal, where this one fails and offers a retry.
      sessionType: "foreground",
      signal: config.signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        config.onUploadProgress?.({ progress: bytesSent / totalBytes }),
    })
    .then(
      ({ body, status, headers }) => ({
        data: body,
        status,
        headers: inLowerCase(headers),
        config,
      }),
      (error) => Promise.reject(AxiosError.from(error, AxiosError.ERR_NETWORK, config)),
    );
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError("Upload refused", AxiosError.ERR_BAD_RESPONSE, config, null, response);
};

/**
 * The request options that send a picked file as the multipart field `file`. React Native's own
 * networking would hold it all in memory on iOS, so this streams it from disk. As an adapter it
 * still gets the client's token and errors. Its only time limit is a minute without progress.
 */
const fileBody = (asset) => ({ adapter: (config) => uploadFromDisk(asset, config) });

export default fileBody;
