import { router } from "expo-router";

/** Goes back, or to the Library when the app was opened on this screen. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

/** The address of one of an episode's screens, such as "outline" or "studio". */
export const episodeRoute = (screen, id) => ({ pathname: `/${screen}`, params: { id } });

/** Opens one of an episode's screens. A double tap opens it once. */
export const openEpisodeScreen = (screen, id) => router.navigate(episodeRoute(screen, id));
