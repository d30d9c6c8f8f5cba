import { privacyArticle, termsArticle, type Operator } from '@phaseleaf/contract';
import type { FastifyPluginAsync } from 'fastify';
import { deletionArticle } from '../content/deletionArticle';
import { articlePage } from './articlePage';

/** The public pages that the app stores' listings link to. */
export const pageController: FastifyPluginAsync<{ operator: Operator }> = async (
    server,
    { operator },
) => {
    const articles = {
        '/privacy': privacyArticle(operator),
        '/terms': termsArticle(operator),
        '/delete-account': deletionArticle(operator),
    };

    for (const [path, article] of Object.entries(articles)) {
        const page = articlePage(article);
        server.get(path, (_request, reply) => reply.type('text/html; charset=utf-8').send(page));
    }
};
