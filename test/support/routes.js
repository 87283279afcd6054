import { startAgency } from './agency.js';
import { playStory } from './story.js';

/** An agency with one of everything, and every route that its server registered. */
export async function agencyWithRoutes(t) {
  const routes = [];
  const agency = await startAgency(t, { onRoute: (route) => routes.push(route) });
  return { agency, routes, story: await playStory(agency) };
}
