import { INVITATION_LIFETIME_DAYS } from '@patiowright/core';
import type { EmailContent } from '../email/types';

type InvitationEmailOptions = {
  email: string;
  teamName: string;
  inviterName: string;
  inviterEmail: string;
  appStoreUrl: string;
  googlePlayUrl: string;
};

export function buildInvitationEmail(options: InvitationEmailOptions): EmailContent {
  const { email, teamName, inviterName, inviterEmail, appStoreUrl, googlePlayUrl } = options;
  return {
    subject: `${inviterName} invited you to a team on Patiowright`,
    heading: 'You’re invited',
    paragraphs: [
      `${inviterName} invited you to join “${teamName}” on Patiowright. You’ll design outdoor kitchens together and share the team’s clients, designs, quotes and orders.`,
    ],
    details: [
      {
        label: '1. Get the app',
        text: 'Patiowright is free for iPhone, iPad and Android.',
        links: [
          { label: 'App Store', url: appStoreUrl },
          { label: 'Google Play', url: googlePlayUrl },
        ],
      },
      { label: '2. Sign in with this address', text: email },
      { label: '3. Tap Join team', text: 'The invitation is waiting in the app.' },
    ],
    footer: `${inviterEmail} sent this invitation, which expires in ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  };
}
