import type { Translation } from '../../types';
import type { loans as english } from '../en/loans';

export const loans: Translation<typeof english> = {
  months_one: '{{count}} mois',
  months_other: '{{count}} mois',
  amountRange: 'De {{min}} à {{max}}',
  choose: 'Choisir',
  choiceRequired: 'Faites un choix dans la liste.',
  status: {
    submitted: 'Envoyée',
    under_review: 'À l’étude',
    approved: 'Approuvée',
    rejected: 'Refusée',
    cancelled: 'Annulée',
    disbursed: 'En cours',
    closed: 'Remboursé',
    late: 'En retard',
  },
  due: {
    dueOn: 'À payer le {{date}}',
    lateSince: 'En retard\u00a0: échéance du {{date}}',
  },
  tab: {
    applications: 'Mes demandes',
    closedLoans: 'Prêts remboursés',
    leftToPay: 'Reste à payer\u00a0: {{amount}}',
    termRange: '{{minTerm}} à {{maxTerm}} mois',
    rate: '{{rate}} par mois',
    fee: '{{fee}} de frais',
    promise:
      'Vous voyez le coût total avant de faire la demande. Le remboursement anticipé est sans pénalité.',
    noProducts: 'Aucun prêt n’est proposé pour le moment. Revenez plus tard.',
  },
  apply: {
    title: 'Demander un prêt',
    amount: 'De combien avez-vous besoin\u00a0?',
    term: 'Durée du remboursement',
    submit: 'Envoyer la demande',
    pinTitle:
      'Saisissez votre PIN pour demander {{amount}} et rembourser {{total}}',
    incomplete: 'Vérifiez les champs en rouge.',
    discardWarning: 'Elle n’a pas été envoyée et votre saisie sera perdue.',
    unknownOutcome:
      'La réponse n’est pas arrivée. Si nous avons reçu votre demande, elle s’ouvrira ici. La renvoyer n’en créera pas une deuxième.',
  },
  keyFacts: {
    title: 'Informations clés',
    rows: {
      receivedAmount: 'Vous recevez',
      installmentAmount: 'Échéance mensuelle',
      lastInstallmentAmount: 'Dernière échéance',
      totalAmount: 'Total à rembourser',
      amount: 'Montant du prêt',
      termMonths: 'Durée',
      fee: 'Frais, déduits',
      totalInterest: 'Total des intérêts',
      monthlyRateBasisPoints: 'Taux forfaitaire mensuel',
      aprBasisPoints: 'Taux annuel effectif',
    },
    note: 'Les intérêts portent chaque mois sur le montant total du prêt. Le taux annuel inclut les frais. Le remboursement anticipé est sans pénalité, et il n’y a pas de frais de retard.',
  },
  details: {
    title: 'Détails',
    reference: 'Référence',
    purpose: 'Objet',
    purposeQuestion: 'À quoi servira le prêt\u00a0?',
    purposeHint:
      'Par exemple, des frais de scolarité ou une toiture à réparer.',
    businessPurposeHint: 'Par exemple, du stock ou du matériel.',
    businessName: 'Nom de l’activité',
    sector: 'Secteur d’activité',
    district: 'District',
    monthlySales: 'Ventes mensuelles',
    monthlySalesHint: 'Une estimation pour un mois habituel.',
    tin: 'Numéro fiscal (TIN)',
  },
  sectors: {
    agriculture: 'Agriculture',
    trade: 'Commerce',
    services: 'Services',
    transport: 'Transport',
    manufacturing: 'Artisanat ou industrie',
    hospitality: 'Restauration ou hôtellerie',
    construction: 'Construction',
    other: 'Autre',
  },
  timeline: {
    title: 'Suivi',
    submitted: 'Demande envoyée',
    under_review: 'Étude commencée',
    approved: 'Demande approuvée',
    rejected: 'Demande refusée',
    cancelled: 'Annulée par vous',
    disbursed: 'Versé dans votre portefeuille',
    closed: 'Entièrement remboursé',
    review: 'En attente d’étude',
    decision: 'Décision',
    disbursement: 'Versement dans votre portefeuille',
    repayment: 'Remboursement',
  },
  application: {
    applyAgain: 'Faire une nouvelle demande',
    waiting:
      'Nous avons reçu votre demande. Nous vous préviendrons dès qu’une décision sera prise.',
    cancelled: 'Vous avez annulé cette demande. Vous ne devez rien.',
    rejected:
      'Nous n’avons pas pu approuver cette demande, et vous ne devez rien. Motif\u00a0: {{reason}}',
    cancel: 'Annuler la demande',
  },
  cancel: {
    title: 'Annuler cette demande\u00a0?',
    message:
      'C’est gratuit, et vous pourrez refaire une demande à tout moment.',
    confirm: 'Oui, l’annuler',
    close: 'La conserver',
  },
  detail: {
    title: 'Prêt',
    leftToPay: 'Reste à payer',
    repaidInFull: 'Entièrement remboursé',
    progress: 'Payé\u00a0: {{paidCount}} sur {{termMonths}}',
    progressWithNext:
      'Payé\u00a0: {{paidCount}} sur {{termMonths}} · prochaine échéance le {{date}}',
    late: '{{amount}} en retard (échéance du {{date}}). Aucuns frais de retard, mais aucun nouveau prêt avant ce paiement.',
    closed: 'Ce prêt est clôturé. Vous ne devez plus rien.',
    sponsoredFee: 'Un parrain a payé les frais de {{fee}} pour vous.',
  },
  schedule: {
    title: 'Échéancier',
    breakdown: '{{principal}} + {{interest}} d’intérêts',
    partlyPaid: '{{paid}} payés sur {{amount}}',
    paid: 'Payée',
    late: 'En retard',
    next: 'Prochaine',
  },
  repay: {
    action: 'Rembourser maintenant',
    short: 'Payer',
    title: 'Combien voulez-vous rembourser\u00a0?',
    due: 'Montant dû',
    full: 'Tout le reste dû',
    fullHint: 'Clôture le prêt, sans pénalité',
    other: 'Un autre montant',
  },
  standingOrder: {
    title: 'Ordre permanent',
    summary: '{{amount}} le {{day}} du mois',
    off: 'Paiement automatique',
    amount: 'Montant chaque mois',
    amountHint: 'Votre échéance est de {{installment}}.',
    day: 'Jour du mois',
    turnOn: 'Activer',
    save: 'Enregistrer',
    pinTitle:
      'Saisissez votre PIN pour payer {{amount}} le {{day}} de chaque mois',
    explanation:
      'Nous prélevons sur votre portefeuille dès 06:00 ce jour-là, jamais plus que ce que vous devez. Si le solde est insuffisant, rien n’est prélevé\u00a0: nous vous prévenons et réessayons chaque heure dans la journée. L’ordre prend fin avec le prêt.',
    lateDay:
      'Le {{day}} tombe après votre date d’échéance, le {{dueDay}}. Vous pourriez être en retard avant ce prélèvement.',
    lowAmount:
      'C’est moins que votre échéance. Payez le reste vous-même chaque mois pour éviter un retard.',
    nextRun: 'Prochain prélèvement\u00a0: {{date}}',
    retrying: 'Nous réessayons chaque heure aujourd’hui.',
    results: {
      paid: '{{amount}} payés le {{date}}.',
      insufficient_balance:
        '{{amount}} non payés le {{date}}\u00a0: solde insuffisant.',
      daily_limit_exceeded:
        '{{amount}} non payés le {{date}}\u00a0: plafond journalier dépassé.',
      wallet_frozen:
        '{{amount}} non payés le {{date}}\u00a0: portefeuille gelé.',
    },
  },
};
