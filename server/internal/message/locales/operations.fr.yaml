payment:
  reversal:
    in:
      title: Paiement annulé
      body: 'Le paiement {{.OriginalReference}} à {{.Counterparty}} a été annulé. {{amount .Amount}} sont revenus dans votre portefeuille. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
    out:
      title: Paiement annulé
      body: 'Le paiement {{.OriginalReference}} de {{.Counterparty}} a été annulé. {{amount .Amount}} ont été débités de votre portefeuille. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
wallet:
  frozen:
    title: Portefeuille gelé
    body: Votre portefeuille est gelé. Vous pouvez recevoir de l'argent, mais pas payer. Contactez l'assistance.
  unfrozen:
    title: Portefeuille réactivé
    body: Votre portefeuille n'est plus gelé. Vous pouvez de nouveau payer.
  limitChanged:
    title: Plafond journalier modifié
    body: Votre plafond journalier est maintenant de {{amount .DailyLimit}}.
  capLifted:
    title: Identité vérifiée
    body: Nous avons vérifié votre identité après la réinitialisation du PIN. Votre plafond journalier est de nouveau de {{amount .DailyLimit}}.
