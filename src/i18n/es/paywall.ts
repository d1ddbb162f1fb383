import type { paywall as english } from "@/src/i18n/en/paywall";

export const paywall: typeof english = {
  title: "Plumslip Pro",
  pitch: {
    overline: "Da el salto",
    title: "Tus cuentas, sin límites",
    message:
      "El plan gratis incluye %{scans} escaneos, %{exports} exportaciones y %{invoices} facturas al mes.",
  },
  limit: {
    overline: "Límite mensual",
    scans: "Has usado tus %{limit} escaneos gratis",
    exports: "Has usado tus %{limit} exportaciones gratis",
    invoices: "Has usado tus %{limit} facturas gratis",
    reset: "El contador se reinicia el %{date}.",
  },
  benefits: {
    scans: "Escaneos ilimitados",
    priority: "Procesamiento prioritario",
    documents: "Exportaciones a Excel y facturas ilimitadas",
    noAds: "Sin anuncios",
  },
  choosePlan: "Plan",
  yearly: {
    name: "Anual",
    billing: "Un pago al año",
    terms:
      "%{price} al año. Se renueva automáticamente hasta que lo canceles en tu cuenta de la tienda.",
  },
  monthly: {
    name: "Mensual",
    billing: "Un pago al mes",
    terms:
      "%{price} al mes. Se renueva automáticamente hasta que lo canceles en tu cuenta de la tienda.",
  },
  saving: "Ahorra un %{percent} %",
  subscribe: "Suscribirse",
  plansUnavailable: {
    title: "No se puede conectar con la tienda",
    message: "Comprueba tu conexión para ver los precios.",
  },
  restore: "Restaurar compra",
  manage: "Gestionar suscripción",
  outcome: {
    purchased: "Te damos la bienvenida a Pro",
    cancelled: "Compra cancelada. No se te ha cobrado nada.",
    pending: "Tu pago está pendiente. Pro se activará cuando la tienda lo confirme.",
    failed: "La tienda no pudo completar la compra. Inténtalo de nuevo.",
    unreachable: "No se puede conectar con la tienda. Comprueba tu conexión e inténtalo de nuevo.",
    restored: "Se ha restaurado Pro",
    notFound: "Esta cuenta de la tienda no tiene ninguna suscripción activa.",
  },
  ad: {
    label: "Anuncio",
    message: "Escaneos, exportaciones y facturas sin límite ni anuncios.",
  },
};
