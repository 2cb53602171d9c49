/** Prints each message's subject, which holds the code, and keeps the last one per recipient. */
export function createMemoryMailer(printLine = console.log) {
  const subjectsByRecipient = new Map();
  return {
    async sendMail({ to, subject }) {
      subjectsByRecipient.set(to, subject);
      printLine(`Mail to ${to}: ${subject}`);
    },
    getLastCode: (email) => subjectsByRecipient.get(email)?.match(/\d+/)[0] ?? null,
  };
}

export function createStandIns(environment) {
  return environment.SMTP_URL ? {} : { mailer: createMemoryMailer() };
}
