/** A file picker in which the user picks `file`, or nothing. */
export const importStandIns = (file?: { name: string; text: string }) => ({
  async pickFile() {
    if (!file) return null;

    const bytes = Buffer.from(file.text);
    return { name: file.name, sizeBytes: bytes.length, readBytes: async () => bytes, release() {} };
  },
});
