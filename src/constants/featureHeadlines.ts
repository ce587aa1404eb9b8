import { FREE_DESIGN_LIMIT, type Feature } from '@patiowright/core';

export type Headline = { title: string; subtitle: string };

/** The subtitle names the plans that include the feature. */
export const FEATURE_HEADLINES: Record<Feature, Headline> = {
  unlimitedDesigns: {
    title: 'Keep unlimited designs',
    subtitle: `Free keeps ${FREE_DESIGN_LIMIT}. Pro and Pro+ have no limit.`,
  },
  quotePdf: { title: 'Send this quote as a PDF', subtitle: 'PDFs come with Pro and Pro+.' },
  drawings: { title: 'Get dimensioned plans', subtitle: 'Plans come with Pro and Pro+.' },
  customLines: { title: 'Add your own line items', subtitle: 'Custom lines come with Pro and Pro+.' },
  orders: { title: 'Order your kitchen', subtitle: 'Ordering comes with Pro and Pro+.' },
  ask: { title: 'Just ask for what you want', subtitle: 'Ask comes with Pro+.' },
  augmentedReality: { title: 'See it in your own yard', subtitle: 'AR and photo renders come with Pro+.' },
  photoRenders: { title: 'Picture it in your yard', subtitle: 'Photo renders come with Pro+.' },
};
