import type { assets as english } from '../en/assets';

export const assets: typeof english = {
  currentValue: 'Valeur actuelle',
  valueToday: 'Valeur à ce jour',
  cost: 'Coût',
  salePrice: 'Prix de vente',
  gain: 'Plus ou moins-value',
  addAsset: 'Ajouter un bien',
  kinds: {
    housing: 'Logement',
    vehicle: 'Véhicule',
    other: 'Autre',
  },
  bought: '{{kind}}, achat en {{month}}',
  sold: '{{kind}}, vente en {{month}}',
  soldSection: 'Vendus',
  empty: {
    title: 'Aucun bien',
    message:
      'Ajoutez votre logement, votre voiture ou tout autre bien durable pour que votre patrimoine net soit complet.',
  },
  editor: {
    newTitle: 'Nouveau bien',
    editTitle: 'Modifier le bien',
    namePlaceholder: 'Appartement, voiture, piano…',
    kind: 'Type',
    acquiredOn: 'Date d’achat',
    value: 'Valeur actuelle (facultatif)',
    valueHint:
      'Une nouvelle valeur est datée d’aujourd’hui. Elle modifie votre patrimoine net, pas votre excédent.',
    creationNote:
      'Foyer ajoute une écriture d’ouverture pour le coût. Si vous importez l’achat, classez-le sur ce bien : il ne comptera pas deux fois.',
    editNote:
      'Un nouveau coût ou une nouvelle date recalcule l’écriture d’ouverture. Chaque estimation garde sa valeur.',
    lockedNote:
      'Ce bien a des écritures dans un exercice verrouillé : son coût et sa date d’achat sont figés.',
    delete: 'Supprimer le bien',
    deleteMessage:
      'Son écriture d’ouverture et ses réévaluations sont supprimées de tous les exercices. Si vous l’avez vendu, enregistrez plutôt la vente.',
  },
  history: {
    title: 'Évolution de la valeur',
    chart: 'Valeur passant de {{cost}} à l’achat à {{value}}',
    list: 'Historique',
    purchase: 'Achat',
    valuation: 'Estimation',
    sale: 'Vente',
    valuationOf: 'Estimation du {{date}}',
    change: 'Modifier la valeur',
    remove: 'Supprimer l’estimation',
    removeNote: 'Son écriture est supprimée. Les estimations suivantes gardent leur valeur.',
  },
  valuation: {
    title: 'Mettre à jour la valeur',
    value: 'Valeur estimée',
    hint: 'Elle modifie votre patrimoine net, pas votre excédent.',
  },
  sale: {
    title: 'Enregistrer une vente',
    subtitle: 'Ou un don, ou une mise au rebut',
    priceHint: 'Saisissez 0 si le bien est donné ou mis au rebut.',
    receivingAccount: 'Versé sur',
    submit: 'Enregistrer la vente',
    cancel: 'Annuler la vente',
    keep: 'Conserver la vente',
    cancelMessage:
      'Le bien revient au bilan. Un encaissement importé retourne dans « À classer » ; saisi à la main, il est supprimé.',
  },
  linked: {
    account: 'Compte lié',
    newAccount: 'Nouveau compte',
    newAccountHint: 'Foyer le crée sous le même nom.',
    existingAccountHint: 'Ses écritures sont conservées. Son solde d’ouverture est recalculé.',
    seeEntries: 'Voir les écritures',
    useMatch: 'Utiliser l’écriture déjà au journal',
    goneTitle: 'Rien à afficher',
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteLocked:
      'Des écritures figurent dans un exercice verrouillé. Déverrouillez d’abord l’exercice depuis le bilan.',
    unclassifiedCount_one:
      '{{count, number}} paiement reste au journal et retourne dans « À classer ».',
    unclassifiedCount_other:
      '{{count, number}} paiements restent au journal et retournent dans « À classer ».',
    keptCount_one: '{{count, number}} autre écriture est conservée, avec son compte.',
    keptCount_other: '{{count, number}} autres écritures sont conservées, avec leur compte.',
  },
};
