payment:
  cashout:
    out:
      title: Retrait effectué
      body: 'Vous avez retiré {{amount .Amount}} chez {{.Counterparty}} le {{dateTime .Time}}. Frais : {{amount .Fee}}. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
  cashout_cancelled:
    out:
      title: Retrait annulé
      body: 'Vous avez annulé votre retrait chez {{.Counterparty}}. {{amount .Total}} sont revenus dans votre portefeuille. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
  cashout_expired:
    out:
      title: Code de retrait expiré
      body: 'Votre code de retrait chez {{.Counterparty}} a expiré. {{amount .Total}} sont revenus dans votre portefeuille. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
  cashout_blocked:
    out:
      title: Retrait annulé
      body: '{{.Counterparty}} a saisi 5 fois un code de retrait incorrect. {{amount .Total}} sont revenus dans votre portefeuille. Nouveau solde : {{amount .Balance}}. Réf. {{.Reference}}'
