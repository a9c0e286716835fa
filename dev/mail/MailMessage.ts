export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export function printMailMessage({ to, subject, text }: MailMessage): void {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}
