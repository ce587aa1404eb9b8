import { TEAM_ID_HEADER, type CreateSessionRequest, type Me, type SessionTokens } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import type { Services } from '../../services/types';
import { sendRequest, type ApiRequest, type ApiResult } from '../http/sendRequest';
import { readSession, writeSession, type AccountScope, type Session } from './storedSession';

const UNAUTHENTICATED_RESULT = { error: { code: 'unauthenticated' } } as const;

/** Without `teamId`, the server answers for the user's default team. */
type RequestScope = { userId: string; teamId?: string };

/** Owns the tokens, which stay out of the Redux state, and tells its listeners when the user or team changes. */
export class SessionManager {
  private readonly listeners = new Set<() => void>();
  private session: Session | null = null;
  private pendingRefresh: Promise<ApiResult> | null = null;
  private redeemedCode: { credentials: CreateSessionRequest; tokens: SessionTokens } | null = null;

  constructor(private readonly services: Services) {}

  /** Reads the stored session. An unreadable one leaves the user signed out. */
  async restoreSession(): Promise<void> {
    try {
      this.session = await readSession(this.services.secretStorage);
    } catch {
      this.services.crashReporter.recordError(new Error('secretStorage holds no readable session'));
    }
    this.notifyListeners();
  }

  getScope(): AccountScope | null {
    return this.session && { userId: this.session.userId, teamId: this.session.teamId };
  }

  subscribeToScope(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async signIn(credentials: CreateSessionRequest): Promise<ApiResult<Me>> {
    const { data: tokens, error } = await this.redeemCode(credentials);
    if (error) {
      return { error };
    }
    const result = await sendRequest<Me>(this.services, { path: '/v1/me', headers: buildAuthorization(tokens) });
    if (result.data) {
      this.redeemedCode = null;
      await this.changeScope({ userId: result.data.user.id, teamId: result.data.team.id, tokens });
    }
    return result;
  }

  async switchTeam(teamId: string): Promise<void> {
    if (this.session && this.session.teamId !== teamId) {
      await this.changeScope({ ...this.session, teamId });
    }
  }

  /** Forgets the tokens. Drafts and queued saves stay on the device for the user's next sign-in. */
  async signOut(): Promise<void> {
    await this.changeScope(null);
  }

  /** Sends `request` for `scope`, and once more with new tokens if the access token has expired. */
  async sendAuthorizedRequest<Data>(scope: RequestScope, request: ApiRequest): Promise<ApiResult<Data>> {
    const sentTokens = this.session?.tokens;
    const result = await this.sendWithCurrentTokens<Data>(scope, request);
    if (result.error?.code !== 'unauthenticated' || this.session?.userId !== scope.userId) {
      return result;
    }
    if (this.session.tokens === sentTokens) {
      // A refresh token is single-use, so concurrent requests share one refresh.
      this.pendingRefresh ??= this.refreshTokens(sentTokens).finally(() => (this.pendingRefresh = null));
      const { error } = await this.pendingRefresh;
      if (error) {
        return { error };
      }
    }
    return this.sendWithCurrentTokens(scope, request);
  }

  /** A code is single-use, so a retry of a sign-in that failed after this step reuses its tokens. */
  private async redeemCode(credentials: CreateSessionRequest): Promise<ApiResult<SessionTokens>> {
    if (this.redeemedCode && isEqual(this.redeemedCode.credentials, credentials)) {
      return { data: this.redeemedCode.tokens };
    }
    const result = await sendRequest<SessionTokens>(this.services, {
      method: 'POST',
      path: '/v1/auth/sessions',
      body: credentials,
    });
    this.redeemedCode = result.data ? { credentials, tokens: result.data } : null;
    return result;
  }

  private async sendWithCurrentTokens<Data>(scope: RequestScope, request: ApiRequest): Promise<ApiResult<Data>> {
    // A request of the previous user must not go out under the tokens of the next.
    if (this.session?.userId !== scope.userId) {
      return UNAUTHENTICATED_RESULT;
    }
    const teamHeader = scope.teamId ? { [TEAM_ID_HEADER]: scope.teamId } : undefined;
    const headers = { ...teamHeader, ...buildAuthorization(this.session.tokens), ...request.headers };
    return sendRequest(this.services, { ...request, headers });
  }

  private async refreshTokens(expiredTokens: SessionTokens): Promise<ApiResult> {
    const result = await sendRequest<SessionTokens>(this.services, {
      method: 'POST',
      path: '/v1/auth/sessions/refresh',
      body: { refreshToken: expiredTokens.refreshToken },
    });
    if (this.session?.tokens !== expiredTokens) {
      return UNAUTHENTICATED_RESULT;
    }
    if (result.data) {
      await this.storeSession({ ...this.session, tokens: result.data });
    } else if (result.error.code === 'unauthenticated') {
      await this.signOut();
    }
    return result;
  }

  private async changeScope(session: Session | null): Promise<void> {
    await this.storeSession(session);
    this.notifyListeners();
  }

  private async storeSession(session: Session | null): Promise<void> {
    // Assigned before the write, so that a concurrent token refresh cannot undo a sign-out or a team switch.
    this.session = session;
    try {
      await writeSession(this.services.secretStorage, session);
    } catch {
      this.services.crashReporter.recordError(new Error('secretStorage rejected the write of the session'));
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}

function buildAuthorization(tokens: SessionTokens): Record<string, string> {
  return { Authorization: `Bearer ${tokens.accessToken}` };
}
