import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Services } from '../services/services';

export type Controller = FastifyPluginAsyncZod<Services>;
