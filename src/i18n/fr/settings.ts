import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  profileSummary: '{{currencyCode}}, exercice dès {{month}}',
  switch: 'Changer',
  sections: {
    appearance: 'Apparence',
    security: 'Sécurité',
    backup: 'Sauvegarde',
    privacy: 'Confidentialité',
    data: 'Vos données',
  },
  theme: { title: 'Thème', light: 'Clair', dark: 'Sombre', system: 'Auto' },
  biometrics: {
    message:
      'Toute personne dont l’empreinte ou le visage est enregistré sur cet appareil pourra ouvrir ce profil. Foyer redemande votre mot de passe tous les 30 jours.',
    confirm: 'Activer',
    refused: 'L’appareil n’a pas confirmé : la biométrie reste désactivée.',
  },
  autoLock: {
    title: 'Verrouillage auto',
    onLeaving: 'Dès que vous quittez Foyer',
    delays: {
      '0s': 'Immédiat',
      '60s': 'Après 1 min',
      '300s': 'Après 5 min',
      '900s': 'Après 15 min',
      '3600s': 'Après 1 heure',
    },
  },
  password: {
    title: 'Changer le mot de passe',
    current: 'Mot de passe actuel',
    new: 'Nouveau mot de passe, {{minimum}} caractères ou plus',
    submit: 'Enregistrer le mot de passe',
    done: 'Mot de passe modifié. Pensez à exporter une nouvelle sauvegarde.',
    oldBackups: {
      title: 'Les anciennes sauvegardes gardent l’ancien mot de passe',
      message: 'Exportez ensuite une nouvelle sauvegarde et supprimez celles devenues inutiles.',
    },
  },
  hideAmounts: { title: 'Masquer les montants', subtitle: 'À l’abri des regards indiscrets' },
  screenCapture: {
    title: 'Bloquer les captures',
    subtitle: 'Masque aussi l’aperçu multitâche',
    failed: 'Cet appareil a refusé le réglage des captures d’écran.',
  },
  links: {
    Export: { title: 'Exporter les données', subtitle: 'Tableur ou hledger, sans chiffrement' },
    Rules: { title: 'Règles', subtitle: 'Classer les imports automatiquement' },
    ImportHistory: { title: 'Historique des imports', subtitle: 'Revoir ou supprimer un import' },
  },
  replayTour: 'Revoir la visite guidée',
  lockNow: 'Verrouiller maintenant',
  about: {
    title: 'À propos',
    version: 'Version {{appVersion}}',
    privacy: 'Déclaration de confidentialité',
    offline: {
      title: 'Vos comptes restent ici',
      message:
        'Foyer fonctionne sans compte ni serveur et ne se connecte jamais. Ses données sont exclues des sauvegardes iCloud et Android.',
    },
    encrypted: {
      title: 'Chiffrés par votre mot de passe',
      message:
        'Seuls les noms des profils, les réglages et les dates d’utilisation se lisent sans lui. Personne ne peut le récupérer, pas même nous.',
    },
    noTracking: {
      title: 'Ni suivi, ni publicité',
      message: 'Foyer ne collecte rien sur vous : il n’y a rien à vendre ni à partager.',
    },
    exports: {
      title: 'Vous décidez de ce qui sort',
      message:
        'Un fichier ne sort que si vous l’exportez. Les sauvegardes sont chiffrées ; les fichiers tableur et hledger ne le sont pas.',
    },
  },
  licenses: {
    title: 'Licences libres',
    thanks: 'Conçu avec des logiciels libres',
    message:
      'La police Inter est sous licence SIL Open Font License. jschardet est utilisé sans modification sous licence GNU LGPL ; son code source est sur github.com/aadsm/jschardet.',
  },
};
