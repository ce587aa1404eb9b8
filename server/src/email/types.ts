export type EmailAmount = { label: string; text: string };

export type EmailLink = { label: string; url: string };

/** An array is set as a bulleted list. */
export type EmailDetail = { label: string; text: string | string[]; links?: EmailLink[] };

export type EmailContact = { name: string; phone: string; email: string };

/** The plain text of an email, from which both its HTML part and its text part are rendered. */
export type EmailContent = {
  subject: string;
  heading: string;
  paragraphs: string[];
  amounts?: EmailAmount[];
  details?: EmailDetail[];
  /** A one-time code, set large for copying. */
  code?: string;
  action?: EmailLink;
  /** Whom the recipient can ask for help. */
  contact?: EmailContact;
  /** Tells the recipient why the email arrived. */
  footer: string;
};
