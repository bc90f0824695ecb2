import { Router, urlencoded } from 'express';
import type { OnlineBankState } from './bankState';

function renderPage(content: string): string {
  return `<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fake bank</title>
    <body style="font: 18px/1.5 sans-serif; max-width: 22em; margin: 4em auto; padding: 0 1em">${content}</body>`;
}

/** What the user sees in the browser: the bank's approval form, and the way back to the app. */
export function createApprovalPages({ consents }: OnlineBankState): Router {
  return Router()
    .get('/return', (_request, response) =>
      response.send(
        renderPage(
          '<a href="kontor://consent">Return to Kontor</a><script>window.close()</script>',
        ),
      ),
    )
    .get('/:id', (_request, response) =>
      response.send(
        renderPage(`<h1>Fake bank</h1>
          <p>Kontor asks to read your accounts and transactions for 180 days.</p>
          <form method="post">
            <button name="status" value="valid">Approve</button>
            <button name="status" value="rejected">Decline</button>
          </form>`),
      ),
    )
    .post('/:id', urlencoded({ extended: false }), ({ body, params }, response) => {
      const consent = consents.find(({ id, status }) => id === params.id && status === 'received');
      if (!consent) {
        return response.sendStatus(404);
      }
      consent.status = body.status;
      return response.redirect(303, consent.redirectUrl);
    });
}
