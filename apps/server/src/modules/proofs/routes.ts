import type { Route } from '../route';

export const proofRoutes: Route[] = [];
