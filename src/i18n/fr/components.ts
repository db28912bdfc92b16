import type { components as english } from '../en/components';

export const components: typeof english = {
  loading: 'Chargement',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  clearSearch: 'Effacer la recherche',
  clearFilter: 'Retirer le filtre : {{label}}',
  changeSign: 'Inverser le signe',
  choose: 'Choisir',
  noResults: 'Aucun résultat pour cette recherche.',
  step: 'Étape {{number}} sur {{total}} : {{label}}',
  errorTitle: 'Chargement impossible',
  errorMessage: 'Vos données enregistrées sont intactes.',
};
