import axios from "axios";

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

const capitalised = ([name, value]) => [name.replace(/\b\w/g, (c) => c.toUpperCase()), value];

/**
 * What expo-file-system's upload task does, by its Swift and Kotlin, over the device's network. It
 * resolves with any status, the body as text and headers in any case. Its errors are not axios's.
 */
export const upload = async ({ name, content }, url, options) => {
  const { uploadType, fieldName = name, mimeType, signal, onProgress } = options;
  if (content === undefined) throw new Error("Unable to upload: File does not exist");
  const form = new FormData();
  form.append(fieldName, new Blob([content], { type: mimeType }), name);
  try {
    const { data, status, headers } = await axios.post(
      url,
      uploadType === UploadType.MULTIPART ? form : content,
      {
        headers: options.headers,
        signal,
        responseType: "text",
        validateStatus: null,
        onUploadProgress: ({ loaded, total }) =>
          onProgress?.({ bytesSent: loaded, totalBytes: total }),
      },
    );
    return { body: data, status, headers: Object.fromEntries([...headers].map(capitalised)) };
  } catch ({ message }) {
    throw Object.assign(new Error(message), signal?.aborted && { name: "AbortError" });
  }
};
