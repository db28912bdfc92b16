import type { tour as english } from '../en/tour';

export const tour: typeof english = {
  title: 'Visite guidée',
  step: 'Étape {{number}} sur {{total}}',
  skip: 'Passer',
  next: 'Suivant',
  finish: 'Commencer',
  tabs: {
    title: 'Repérez-vous',
    message:
      'La Synthèse résume l’exercice et le Journal liste les écritures. Rapports compare les années ; Patrimoine réunit biens, emprunts et comptes.',
  },
  filters: {
    title: 'Retrouvez une écriture',
    message:
      'Filtrez par banque, compte, exercice ou mois, ou cherchez un mot, une date ou un montant.',
  },
  import: {
    title: 'Importez un relevé',
    message:
      'Choisissez un fichier OFX ou CSV de votre banque. Vous vérifiez chaque ligne, et les doublons sont écartés.',
  },
  classify: {
    title: 'Classez au fil de l’eau',
    message:
      'Les lignes importées attendent leur catégorie en haut du Journal. Foyer en propose une et retient votre choix.',
  },
  lock: {
    title: 'Verrouillez l’exercice',
    message:
      'Une fois l’exercice vérifié, verrouillez-le pour que rien n’y change par mégarde. Le déverrouiller demande votre mot de passe.',
  },
  backup: {
    title: 'Sauvegardez chaque mois',
    message:
      'Cet appareil détient la seule copie de vos comptes. Exportez une sauvegarde chiffrée depuis les réglages et gardez-la ailleurs.',
  },
};
