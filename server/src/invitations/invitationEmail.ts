import { INVITATION_LIFETIME_DAYS } from '@patiowright/core';
import type { EmailContent } from '../email/types';

type InvitationEmailOptions = { email: string; teamName: string; inviterName: string; inviterEmail: string };

export function buildInvitationEmail(options: InvitationEmailOptions): EmailContent {
  const { email, teamName, inviterName, inviterEmail } = options;
  return {
    subject: `${inviterName} invited you to a team on Patiowright`,
    heading: `Join ${teamName}`,
    paragraphs: [
      `${inviterName} invited you to design outdoor kitchens together on Patiowright. You’ll share the team’s clients, designs, quotes and orders.`,
      `To accept, open the Patiowright app and sign in as ${email}. The app is free on the App Store and Google Play.`,
    ],
    footer: `${inviterEmail} sent this invitation, which expires in ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  };
}
