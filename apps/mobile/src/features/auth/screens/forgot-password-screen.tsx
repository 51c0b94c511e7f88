import type { ReactNode } from 'react';

export function ForgotPasswordScreen(): ReactNode {
  return null;
}
