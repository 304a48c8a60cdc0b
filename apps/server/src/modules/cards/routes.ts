import type { Route } from '../route';

export const cardRoutes: Route[] = [];
