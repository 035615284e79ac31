deletion:
  scheduled:
    title: Suppression du compte demandée
    body: 'Votre compte sera supprimé le {{date .DueAt}}. Pour le garder, annulez la demande dans Profil avant cette date.'
  cancelled:
    title: Votre compte reste ouvert
    body: 'Votre demande de suppression est annulée. Votre compte reste ouvert.'
  blocked:
    title: "Votre compte n'a pas été supprimé"
    body: 'Suppression impossible : votre demande est annulée. Ouvrez Profil, puis Supprimer mon compte, pour savoir quoi faire.'
  completed: "Agaseke : votre compte est supprimé. La loi nous oblige à garder votre identité et vos paiements pendant 10 ans."
payment:
  closing_transfer:
    out:
      title: Solde envoyé
      body: 'Vos derniers {{amount .Amount}} ont été envoyés sans frais au {{.Counterparty}} le {{dateTime .Time}}. Réf. {{.Reference}}'
