/** Calls the functions that `main.ts` offers, as if its server were in this process. */
export function remoteServer({ url, controlUrl }) {
  const control =
    (name: string) =>
    async (...args) => {
      const response = await fetch(`${controlUrl}/${name}`, {
        method: 'POST',
        // A kept connection can time out unnoticed while Jest is busy loading the next file.
        headers: { 'content-type': 'application/json', connection: 'close' },
        body: JSON.stringify(args),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(text);
      return JSON.parse(text).result;
    };

  return {
    url,
    setClock: control('setClock'),
    runScheduledJobs: control('runScheduledJobs'),
    addMember: control('addMember'),
    refuseMail: control('refuseMail'),
    acceptMail: control('acceptMail'),
    pushesSent: control('pushesSent'),
    mailsTo: control('mailsTo'),
  };
}
