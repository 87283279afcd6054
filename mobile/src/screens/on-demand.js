import screens from './coordinator';

/** The screen of that name in ./coordinator, for a route to draw. A phone has them all already. */
export const coordinatorScreen = (name) => screens(`./${name}.js`).default;

export function useCoordinatorScreens() {}
