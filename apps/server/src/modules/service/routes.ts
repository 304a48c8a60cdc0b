import type { Route } from '../route';

export const serviceRoutes: Route[] = [];
