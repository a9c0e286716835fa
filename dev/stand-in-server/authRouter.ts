import { Router, type RequestHandler } from 'express';
import type { MailMessage } from '../mail/MailMessage';
import {
  consumeResetCode,
  createResetCode,
  type AccountRegistry,
} from './AccountRegistry';
import { ApiError } from './ApiError';
import type { SessionRegistry } from './SessionRegistry';
import { parseBody } from './validation';

interface AuthRouterOptions {
  accounts: AccountRegistry;
  sessions: SessionRegistry;
  sendMail: (message: MailMessage) => void;
}

const normalizeEmail: RequestHandler = ({ body }, _response, next) => {
  if (typeof body?.email === 'string') {
    body.email = body.email.trim().toLowerCase();
  }
  next();
};

export function createAuthRouter({
  accounts,
  sessions,
  sendMail,
}: AuthRouterOptions): Router {
  const router = Router();
  router.use('/auth', normalizeEmail);

  router.post('/auth/signup', (request, response) => {
    const { email, password } = parseBody('SignUpRequest', request.body);
    const account = accounts.createAccount(email, password);
    response.status(201).json(sessions.startSession(account));
  });

  router.post('/auth/signin', (request, response) => {
    const { email, password } = parseBody('SignInRequest', request.body);
    const account = accounts.findAccount(email);
    if (account?.password !== password) {
      throw new ApiError(
        401,
        'invalidCredentials',
        'The email or password is incorrect',
      );
    }
    response.json(sessions.startSession(account));
  });

  router.post('/auth/refresh', (request, response) => {
    const { refreshToken } = parseBody('RefreshTokenRequest', request.body);
    response.json(sessions.refreshSession(refreshToken));
  });

  router.post('/auth/signout', (request, response) => {
    const { refreshToken } = parseBody('RefreshTokenRequest', request.body);
    sessions.endSession(refreshToken);
    response.sendStatus(204);
  });

  router.post('/auth/password-reset/request', (request, response) => {
    const { email } = parseBody('PasswordResetRequest', request.body);
    const account = accounts.findAccount(email);
    if (account) {
      const text = `Your code is ${createResetCode(account)}.`;
      sendMail({ to: email, subject: 'Reset your Pelmet password', text });
    }
    response.sendStatus(204);
  });

  router.post('/auth/password-reset/confirm', (request, response) => {
    const { email, code, password } = parseBody(
      'PasswordResetConfirmation',
      request.body,
    );
    const account = accounts.findAccount(email);
    if (!account || !consumeResetCode(account, code)) {
      throw new ApiError(
        400,
        'resetCodeInvalid',
        'The code is incorrect, expired or already used',
      );
    }
    account.password = password;
    sessions.endAllSessions(account);
    response.json(sessions.startSession(account));
  });

  router.delete('/account', (request, response) => {
    const account = sessions.authenticateRequest(request);
    const { password } = parseBody('DeleteAccountRequest', request.body);
    if (account.password !== password) {
      throw new ApiError(
        403,
        'invalidCredentials',
        'The password is incorrect',
      );
    }
    accounts.deleteAccount(account);
    sendMail({
      to: account.user.email,
      subject: 'Your Pelmet account has been deleted',
      text: 'Thank you for using Pelmet.',
    });
    response.sendStatus(204);
  });

  return router;
}
