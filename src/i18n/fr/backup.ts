import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Exporter une sauvegarde',
  never: 'Aucune sauvegarde',
  lastOn: 'Dernière sauvegarde le {{date}}',
  reminder: 'Pensez à sauvegarder',
  steps: {
    file: 'Fichier',
    password: 'Mot de passe',
    store: 'Destination',
    done: 'Terminé',
    review: 'Restauration',
  },
  status: {
    onlyCopy: 'Cet appareil détient la seule copie',
    changed: 'Vos comptes ont changé depuis',
    upToDate: 'Rien n’a changé depuis',
  },
  create: {
    title: 'Un seul fichier, chiffré',
    message:
      'Il contient tout ce profil et ne s’ouvre qu’avec votre mot de passe. Saisissez-le pour vérifier que vous le connaissez toujours.',
    submit: 'Créer la sauvegarde',
  },
  tip: {
    title: 'Gardez-la hors de cet appareil',
    message: 'Un ordinateur, une clé USB ou un espace en ligne survivra à la perte du téléphone.',
  },
  ready: {
    title: 'Votre sauvegarde est prête',
    message: 'Foyer l’a rouverte et vérifiée. Choisissez maintenant où la conserver.',
    save: 'Enregistrer dans un dossier',
  },
  stored: {
    title: 'Sauvegarde enregistrée',
    message:
      'Ce fichier et votre mot de passe actuel suffisent pour la restaurer sur tout appareil.',
    save: 'Enregistrer une autre copie',
  },
  share: 'Partager',
  shareCheck: {
    title: 'Le fichier est-il bien arrivé ?',
    message: 'Foyer ne sait pas si un fichier partagé a été envoyé. Vérifiez, puis confirmez.',
    confirm: 'Oui, il est en lieu sûr',
  },
  fileSummary: '{{entries}} · {{kilobytes, number}} Ko',
  summary: {
    name: 'Profil',
    entryCount: 'Écritures',
    firstEntryDate: 'Première',
    lastEntryDate: 'Dernière',
    currencyCode: 'Devise',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    file: {
      title: 'Choisissez votre sauvegarde',
      message: 'Son nom se termine par .foyer. Vous verrez son contenu avant tout changement.',
      choose: 'Choisir un fichier',
    },
    newDevice: {
      title: 'Vous changez d’appareil ?',
      message:
        'Sur l’ancien, ouvrez les réglages, exportez une sauvegarde et transférez le fichier ici.',
    },
    failed: 'Impossible de restaurer ce fichier',
    chooseAnother: 'Choisir un autre fichier',
    password: 'Mot de passe de la sauvegarde',
    passwordHint: 'Celui du profil au moment de cette sauvegarde',
    open: 'Ouvrir la sauvegarde',
    intact: {
      title: 'Cette sauvegarde est intacte',
      message: 'Toutes ses écritures sont équilibrées.',
    },
    createdOn: 'Le {{date}} à {{time}}',
    access: {
      title: 'Son mot de passe est conservé',
      message: 'La biométrie reste désactivée tant que vous ne l’activez pas dans les réglages.',
    },
    asNew: 'Restaurer dans un nouveau profil',
    done: 'Sauvegarde restaurée',
  },
  replace: {
    action: 'Remplacer le profil actuel',
    title: 'Remplacer « {{name}} » ?',
    current: 'Actuel',
    backup: 'Sauvegarde',
    fewerEntries_one: 'La sauvegarde a {{count, number}} écriture de moins',
    fewerEntries_other: 'La sauvegarde a {{count, number}} écritures de moins',
    message:
      'Les comptes, les réglages et le mot de passe de ce profil seront définitivement remplacés.',
    confirm: 'Remplacer par la sauvegarde',
  },
};
