statement:
  columns:
    date: Date
    reference: Référence
    type: Type
    status: Statut
    name: Nom
    account: Compte
    note: Note
    token: Code de recharge
    amount: Montant (RWF)
    fee: Frais (RWF)
    moneyIn: Entrées (RWF)
    moneyOut: Sorties (RWF)
    balance: Solde (RWF)
  statuses:
    pending: En attente (provisoire)
    success: Réussi
    failed: Échoué
    reversed: Retourné
  types:
    topup: Dépôt
    loan_disbursement: Prêt versé
    loan_repayment: Remboursement
    partner_fee: Frais de partenaire
    transfer: Transfert
    request_pay: Demande
    airtime: Crédit
    bundle: Forfait
    tax: Impôt
    electricity: Électricité
    merchant: Paiement marchand
    reversal: Annulation
    cashout: Retrait
    closing_transfer: Transfert de clôture
