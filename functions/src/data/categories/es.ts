import type { CategoryTerms } from "./categoryTerms";

export const es: CategoryTerms = {
  Meals: {
    businesses: `
      abarrotes, alimentación, alimentos, asador, bodega, cafetería, carnicería, cervecería,
      churrería, comedor, confitería, fonda, frutería, gastrobar, gastronomía, heladería,
      hipermercado, hostelería, marisquería, mesón, panadería, parrilla, pastelería, restaurante,
      supermercado, taberna, tapería`,
    purchases: `
      aceite, almuerzo, arroz, atún, bebida, bocadillo, camarero, caña, carne, cena, cerdo,
      cerveza, chorizo, comensales, comida, copa, cortado, croquetas, desayuno, empanada,
      ensalada, fruta, galletas, gambas, garzón, gaseosa, hamburguesa, helado, huevo, jamón, jugo,
      leche, lomo, mesa, mesero, mozo, paella, pan, papas, para llevar, patatas, pescado, plátano,
      pollo, postre, propina, quesadilla, queso, ración, refresco, sopa, tapa, ternera, tortilla,
      tostada, vino, yogur, zumo`,
  },
  Travel: {
    businesses: `
      aerolíneas, albergue, alquiler de coches, hospedaje, hostal, hoteles, líneas aéreas,
      parador, posada, viajes`,
    purchases: `
      alojamiento, equipaje, estancia, habitación, hospedaje, huésped, llegada, localizador,
      noche, pasajero, tarjeta de embarque, tasa turística, vuelo`,
  },
  Transport: {
    businesses: `
      aparcamiento, autobuses, autopista, combustibles, concesionaria, estación de servicio,
      estacionamiento, ferrocarriles, gasolinera, parqueadero, peaje, transportes, vial`,
    purchases: `
      abono transporte, andén, aparcamiento, autobús, billete, carburante, carrera, carril,
      caseta, cercanías, combustible, estacionamiento, gasóleo, gasolina, ida y vuelta, magna,
      matrícula, nafta, neumático, pasaje, peaje, sin plomo, surtidor, taxímetro, trayecto,
      vehículo, viaje`,
  },
  Office: {
    businesses: `
      copistería, imprenta, librería, mensajería, papelería, paquetería`,
    purchases: `
      archivador, bolígrafo, carpeta, cartucho, cuaderno, folios, fotocopia, franqueo, grapadora,
      lápiz, material de oficina, rotulador, sellos, tarjetas de visita`,
  },
  Software: {
    businesses: `
      alojamiento web`,
    purchases: `
      alojamiento web, dominio, licencia de uso, nube, plan anual, plan mensual, servidor,
      suscripción`,
  },
  Utilities: {
    businesses: `
      aguas, eléctrica, electricidad, energía, telecomunicaciones`,
    purchases: `
      agua potable, alcantarillado, contador, electricidad, energía consumida, fibra, gas natural,
      lectura actual, lectura anterior, línea móvil, llamadas, medidor, potencia contratada,
      punto de suministro, telefonía`,
  },
  Equipment: {
    businesses: `
      bricolaje, electrodomésticos, electrónica, ferretería, informática, muebles`,
    purchases: `
      auriculares, bombilla, cámara, cargador, computadora, destornillador, disco duro,
      herramienta, impresora, ordenador, pantalla, pilas, portátil, ratón, taladro, teclado,
      tornillo`,
  },
  Other: {
    businesses: `
      abogados, asesoría, cine, clínica, droguería, farmacia, floristería, joyería, museo, óptica,
      peluquería, perfumería, seguros, teatro, tintorería, zapatería`,
    purchases: `
      camisa, camiseta, champú, consultoría, honorarios, pantalón, publicidad, receta, zapatos`,
  },
};
