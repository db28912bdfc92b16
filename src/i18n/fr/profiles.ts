import type { profiles as english } from '../en/profiles';

export const profiles: typeof english = {
  create: 'Créer un profil',
  submit: 'Créer le profil',
  name: 'Nom du profil',
  namePlaceholder: 'Notre foyer',
  currency: 'Devise',
  yearStart: 'Début d’exercice',
  language: 'Langue',
  password: 'Mot de passe',
  newPassword: 'Mot de passe, {{minimum}} caractères ou plus',
  confirmPassword: 'Confirmer le mot de passe',
  passwordTooShort: '{{minimum}} caractères au minimum',
  passwordMismatch: 'Les deux mots de passe sont différents',
  passwordWarning: {
    title: 'Votre mot de passe est irrécupérable',
    message:
      'Sans lui, personne ne peut ouvrir ce profil ni ses sauvegardes. Notez-le en lieu sûr.',
  },
  biometricUnlock: 'Déverrouillage biométrique',
  biometricPrompt: 'Déverrouiller Foyer',
  biometricsUnavailable: 'Non configuré sur cet appareil',
  welcome: {
    headline: 'Les comptes du foyer,',
    headlineAccent: 'gardés à la maison.',
    exampleSurplus: 'Excédent de l’année',
    exampleEntry: 'Marché',
    encrypted: {
      title: 'Chiffré sur cet appareil',
      subtitle: 'Sans compte, sans cloud, sans publicité',
    },
    anyBank: {
      title: 'Pour toutes les banques',
      subtitle: 'Importez vos relevés OFX et CSV',
    },
    fullPicture: {
      title: 'Une vue d’ensemble',
      subtitle: 'Trésorerie, emprunts et patrimoine',
    },
  },
  picker: {
    title: 'Choisir un profil',
    subtitle: 'Chacun a ses comptes et son mot de passe.',
    openedToday: 'Ouvert aujourd’hui à {{time}}',
    openedOn: 'Ouvert le {{date}}',
    note: 'Conservés uniquement sur cet appareil',
    menu: 'Options pour {{name}}',
    open: 'Ouvrir',
  },
  rename: {
    title: 'Renommer le profil',
    hint: 'Le nom est visible sans le mot de passe',
  },
  delete: {
    action: 'Supprimer le profil',
    title: 'Supprimer « {{name}} » ?',
    warning: 'Cette action est irréversible',
    message: 'Tous ses comptes seront effacés de cet appareil. {{lastBackup}}.',
    typeName: 'Saisissez « {{name}} » pour confirmer',
    confirm: 'Supprimer définitivement',
    done: '« {{name}} » a été supprimé',
  },
  unlock: {
    subtitle: 'Saisissez votre mot de passe pour ouvrir ce profil',
    submit: 'Déverrouiller',
    switchProfile: 'Changer de profil',
    face: 'Déverrouiller avec le visage',
    fingerprint: 'Déverrouiller avec l’empreinte',
  },
  lockout: {
    title: '{{attemptCount}} mots de passe incorrects',
    message: 'Le déverrouillage est suspendu {{seconds}} secondes. Vos données sont intactes.',
    retry: 'Réessayer dans {{seconds}} s',
    biometrics: 'La biométrie est également suspendue',
  },
};
