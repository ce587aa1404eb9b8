import type { Client, Feature, Render } from '@patiowright/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { LocalImage } from '../services/files';
import type { DesignClient } from '../store/designs/designSnapshot';
import type { DocumentSource } from '../store/api/documentsApi';

export type TabParamList = {
  Home: undefined;
  Clients: undefined;
  Orders: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  NewDesign: { client?: DesignClient } | undefined;
  Designer: { designId: string; sheet?: 'checks' | 'ask' };
  Versions: { designId: string };
  VersionPreview: { designId: string; version: number };
  SaveQueue: undefined;
  Drawings: { designId: string };
  Visualize: { designId: string };
  PhotoPlacement: { designId: string; photo: LocalImage };
  RenderDetail: { render: Render & { resultUrl: string }; designName: string };

  Quote: { designId: string };
  SavedQuote: { quoteId: string };
  Document: { source: DocumentSource };
  CompanyProfile: undefined;
  ClientDetail: { clientId: string };
  /** Edits `client`, or creates one. */
  ClientForm: { client: Client } | undefined;

  OrderReview: { quoteId: string };
  /** `isCheckoutCompleted` is set from the end of checkout until the server confirms the payment. */
  OrderDetail: { orderId: string; isCheckoutCompleted?: boolean };
  Checkout: { orderId: string };

  Team: undefined;
  /** `feature` is the locked feature that led here. */
  Upgrade: { feature?: Feature } | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;
