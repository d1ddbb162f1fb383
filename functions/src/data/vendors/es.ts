import type { VendorTerms } from "./vendorTerms";

export const es: VendorTerms = {
  introduction: `
    bienvenido a, bienvenidos a, emitido por, expedido por, por comprar en, por elegir,
    por visitar, su compra en, vendido por`,
  sellerLabel: `
    comercio, datos del emisor, emisor, establecimiento, nombre comercial, nombre emisor,
    proveedor, razón social, vendedor`,
  customerLabel: `
    adquiriente, cliente, comprador, datos del cliente, destinatario, dirección de envío,
    dirección de facturación, facturado a, facturar a, receptor, señor, señores, sr,
    apellido y nombre, nombre receptor, titular, huésped, pasajero, señora, sra, dña`,
  boilerplate: `
    artículo, billete, boleta, caja, cajero, camarero, cantidad, comprobante, consumidor final,
    copia, copia cliente, descripción, documento, electrónica, factura, factura simplificada,
    fecha, folio, giro, hora, horario, importe, mesa, mesero, nota de venta, página, pago, pedido,
    precio, producto, recibo, régimen, responsable inscripto, sii, sucursal, tique, tiquete`,
  prose: `
    bienvenido, bienvenidos, desde, es, gracias, nuestra, nuestro, para, por, su, sus, usted,
    vuelva`,
  street: `
    avda, avenida, calle, calzada, carrer, carrera, carretera, col, colonia, cra, ctra, km, local,
    paseo, passeig, piso, plaza, polígono, pza, rambla, ronda`,
  venue: `
    aeropuerto, centro comercial, parque comercial`,
  contact: `
    cif, cuit, nif, nit, rfc, ruc, rut, teléfono, telf, tfno, tlf`,
  imprint: `
    domicilio social, registro mercantil, todos los derechos reservados, inscrita en`,
  descriptor: `
    almacén, almacenes, casa, comercial, comercializadora, distribuidora, empresa, grupo,
    operadora, servicios, tienda, tiendas`,
  particles: `
    de, del, el, en, la, las, los, y`,
  accentedWords: `
    alimentación, andalucía, bogotá, café, cafetería, carnicería, cervecería, compañía, energía,
    españa, estación, fernández, ferretería, frutería, garcía, gonzález, heladería, jamón, jardín,
    josé, librería, lópez, málaga, martínez, mesón, méxico, panadería, papelería, pastelería,
    pérez, rincón, rodríguez, sánchez, taquería, unión`,
};
