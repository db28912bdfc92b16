import type { classify as english } from '../en/classify';

export const classify: typeof english = {
  title: 'Classer',
  remaining: '{{count, number}} à classer',
  source: '{{count, number}} sur {{account}}',
  otherSources: '{{count, number}} sur d’autres comptes',
  acceptAll: 'Accepter les suggestions',
  locked_one:
    '1 écriture à classer est dans un exercice verrouillé. Déverrouillez-le pour la classer.',
  locked_other:
    '{{count, number}} écritures à classer sont dans un exercice verrouillé. Déverrouillez-le pour les classer.',
  group: {
    open: 'Ouvrir {{name}}, {{details}}, {{amount}}',
    choose: 'Choisir une catégorie',
    account: 'Catégorie pour {{name}}',
    suggested: 'Suggérée',
    confirm: 'Classer {{name}}',
    remember: 'Mémoriser pour « {{pattern}} »',
    loanHint: 'C’est un emprunt ? Ajoutez-le : Foyer séparera le capital des intérêts.',
    hint: 'Touchez une écriture pour la classer seule, ou ventilez-la entre plusieurs catégories.',
    split: 'Ventiler',
    splitLabel: 'Ventiler {{description}}',
  },
  transfer: {
    title: 'Virement interne',
    route: 'Depuis {{from}} vers {{to}}',
    confirm: 'Confirmer le virement de {{amount}}',
    decline: 'Pas un virement',
    doubtful: 'À vérifier',
  },
  done: {
    title: 'Tout est classé',
    message: 'Chaque écriture a sa catégorie : vos rapports sont à jour.',
    lockedTitle: 'Rien à classer ici',
    dashboard: 'Voir la synthèse',
    import: 'Importer un autre relevé',
  },
  rules: {
    title: 'Règles',
    add: 'Ajouter une règle',
    edit: 'Modifier la règle',
    delete: 'Supprimer cette règle',
    search: 'Rechercher une règle',
    hint: 'Les règles classent chaque import. Si plusieurs conviennent, le texte le plus long l’emporte.',
    pattern: 'Le libellé contient',
    patternHint: 'Majuscules et accents sont ignorés.',
    account: 'Classer en',
    accountRequired: 'Choisissez une catégorie',
    merchantOnly: 'Ce commerçant uniquement',
    merchantOnlyHint: 'Le texte doit être son nom : « Uber » exclut « Uber Eats ».',
    effect:
      'La règle classe aussi les écritures en attente. Elle ne modifie jamais vos propres choix.',
    empty: {
      title: 'Aucune règle',
      message:
        'Activez « Mémoriser » en classant un commerçant : ses prochaines écritures se classeront seules.',
    },
    noResult: {
      title: 'Aucune règle trouvée',
      message: 'Essayez un autre mot, ou le nom d’une catégorie.',
    },
  },
};
