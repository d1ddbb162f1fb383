import type { legal as english } from "@/src/i18n/en/legal";

export const legal: typeof english = {
  title: "Privacidad y condiciones",
  privacy: "Privacidad",
  terms: "Condiciones",
  records: {
    title: "Tus registros se quedan contigo",
    text: "Plumslip no tiene cuentas. Los gastos, recibos, facturas y clientes se guardan en este dispositivo y no tenemos ninguna copia. La copia de seguridad de tu teléfono puede incluirlos. Los archivos que exportas o compartes van adonde tú los envíes.",
  },
  scans: {
    title: "Qué envía un escaneo",
    text: "La foto o el PDF viaja cifrado a nuestro propio servicio de lectura en Google Cloud, con un identificador de instalación aleatorio, la región del dispositivo y, con Pro, el comprobante de compra de la tienda. Introducir un gasto a mano no envía nada.",
  },
  retention: {
    title: "Los escaneos no se guardan",
    text: "Nada de esto se guarda, se registra, se usa para entrenar ni se pasa a una IA externa. Los registros de Google Cloud anotan la hora y tu dirección IP.",
  },
  tracking: {
    title: "Sin rastreo",
    text: "No hay analíticas ni redes publicitarias. El único anuncio es el nuestro, de Pro. La tienda gestiona el pago y tu teléfono comprueba tu rostro o huella; Plumslip no ve esos datos.",
  },
  erasing: {
    title: "Borrar tus datos",
    text: "Al restablecer los datos en Ajustes se borran tus registros y archivos de este dispositivo. Las copias de seguridad y los archivos compartidos siguen donde los dejaste.",
  },
  subscription: {
    title: "La suscripción Pro",
    text: "Pro se cobra cada mes o cada año en tu cuenta de App Store o Google Play, al precio indicado antes de comprar. Se renueva automáticamente salvo que lo canceles en esa cuenta al menos 24 horas antes del fin del periodo. Borrar la app no lo cancela. La tienda gestiona los reembolsos.",
  },
  lapse: {
    title: "Cuando Pro termina",
    text: "Vuelven a aplicarse los límites mensuales del plan gratis. Puedes seguir consultando, editando y copiando todo lo que has guardado.",
  },
  accuracy: {
    title: "Revisa las cifras",
    text: "La lectura automática puede equivocarse, así que revisa cada recibo antes de guardarlo. Plumslip no ofrece asesoramiento fiscal ni legal. Eres responsable de tus facturas, tus declaraciones y de conservar los originales que exija la ley.",
  },
  backups: {
    title: "Guarda una copia de seguridad",
    text: "Tus registros son tuyos. Como no tenemos copia, no podemos recuperarlos de un teléfono perdido o borrado. Nada de lo anterior limita tus derechos como consumidor.",
  },
};
