import type { AccountType, TeamRole } from '@patiowright/core';

type ChoiceText = { label: string; description: string };

export const ACCOUNT_TYPE_TEXTS: Record<AccountType, ChoiceText> = {
  homeowner: { label: 'Homeowner', description: 'I’m planning a kitchen for my own yard.' },
  contractor: { label: 'Contractor', description: 'I design and quote kitchens for clients.' },
};

export const TEAM_ROLE_TEXTS: Record<TeamRole, ChoiceText> = {
  admin: { label: 'Admin', description: 'Also manages the team and its plan.' },
  member: { label: 'Member', description: 'Works on designs, quotes and orders.' },
};
