import type {
  PasswordResetRequest,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@kalitka/api-types';

import { postJson } from '@/shared/api/http-client';

export function signUp(request: SignUpRequest): Promise<Session> {
  return postJson('/auth/signup', request);
}

export function signIn(request: SignInRequest): Promise<Session> {
  return postJson('/auth/signin', request);
}

export function requestPasswordReset(request: PasswordResetRequest): Promise<void> {
  return postJson('/auth/reset', request);
}
