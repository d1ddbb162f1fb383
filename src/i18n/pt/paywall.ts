import type { paywall as english } from "@/src/i18n/en/paywall";

export const paywall: typeof english = {
  title: "Plumslip Pro",
  pitch: {
    overline: "Vá além",
    title: "Suas contas, sem limites",
    message:
      "O plano grátis inclui %{scans} leituras, %{exports} exportações e %{invoices} faturas por mês.",
  },
  limit: {
    overline: "Limite mensal",
    scans: "Você usou suas %{limit} leituras grátis",
    exports: "Você usou suas %{limit} exportações grátis",
    invoices: "Você usou suas %{limit} faturas grátis",
    reset: "A contagem recomeça em %{date}.",
  },
  benefits: {
    scans: "Leituras ilimitadas",
    priority: "Processamento prioritário",
    documents: "Exportações para Excel e faturas ilimitadas",
    noAds: "Sem anúncios",
  },
  choosePlan: "Plano",
  yearly: {
    name: "Anual",
    billing: "Cobrado uma vez por ano",
    terms: "%{price} por ano. Renova automaticamente até você cancelar na sua conta da loja.",
  },
  monthly: {
    name: "Mensal",
    billing: "Cobrado todo mês",
    terms: "%{price} por mês. Renova automaticamente até você cancelar na sua conta da loja.",
  },
  saving: "Economize %{percent}%",
  subscribe: "Assinar",
  plansUnavailable: {
    title: "Não foi possível acessar a loja",
    message: "Verifique sua conexão para ver os preços.",
  },
  restore: "Restaurar compra",
  manage: "Gerenciar assinatura",
  outcome: {
    purchased: "Boas-vindas ao Pro",
    cancelled: "Compra cancelada. Nada foi cobrado.",
    pending: "Seu pagamento está pendente. O Pro começa quando a loja confirmar.",
    failed: "A loja não conseguiu concluir a compra. Tente de novo.",
    unreachable: "Não foi possível acessar a loja. Verifique sua conexão e tente de novo.",
    restored: "O Pro foi restaurado",
    notFound: "Esta conta da loja não tem assinatura ativa.",
  },
  ad: {
    label: "Anúncio",
    message: "Leituras, exportações e faturas ilimitadas, sem anúncios.",
  },
};
