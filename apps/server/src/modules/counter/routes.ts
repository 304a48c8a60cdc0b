import type { Route } from '../route';

export const counterRoutes: Route[] = [];
