// Data export, account deletion, the contact address and the legal web pages.

import { endpoints } from '@wayover/shared';

import type { ServerContext } from '../context';
import { deleteAccount } from '../services/privacy/accountDeletion';
import { exportAccount, exportPhoto } from '../services/privacy/accountExport';
import {
  LEGAL_PAGE_POLICY,
  renderLegalPage,
} from '../services/privacy/legalPage';
import { defineRoute, type Route } from './support/route';

export function createPrivacyRoutes(context: ServerContext): Route[] {
  const { CONTACT_EMAIL } = context.settings;

  return [
    defineRoute(endpoints.exportAccount, ({ principal }) =>
      exportAccount(context, principal.userId)
    ),
    defineRoute(endpoints.exportPhoto, async ({ principal, params }) => ({
      id: params.id,
      jpegBase64: await exportPhoto(context, principal.userId, params.id),
    })),
    defineRoute(endpoints.deleteAccount, ({ principal }) =>
      deleteAccount(context, principal.userId)
    ),
    defineRoute(endpoints.getContact, () => ({ email: CONTACT_EMAIL })),
    defineRoute(endpoints.getLegalPage, ({ params, response }) => {
      response
        .set('Content-Security-Policy', LEGAL_PAGE_POLICY)
        .send(renderLegalPage(params.document, CONTACT_EMAIL));
    }),
  ];
}
