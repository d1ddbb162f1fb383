import type { CategoryTerms } from "./categoryTerms";

export const en: CategoryTerms = {
  Meals: {
    businesses: `
      bakery, bar, bbq, bistro, brewery, brewhouse, brewing, buffet, burger, butcher, cafe, caffe,
      canteen, cantina, cash and carry, catering, coffee, confectionery, creamery, cuisine, deli,
      diner, donut, eatery, food, gelateria, grill, grille, grocer, grocery, hypermarket,
      ice cream, kitchen, liquor, lounge, market, mart, noodle, osteria, pizza, pizzeria, pub,
      restaurant, restoran, ristorante, roasters, saloon, seafood, smokehouse, steakhouse,
      supermarket, sushi, taproom, taqueria, tavern, tea room, trattoria, winery`,
    purchases: `
      ale, americano, appetizer, avocado, bacon, bagel, banana, beef, beer, beverage, biryani,
      bread, brunch, bun, burger, burrito, butter, cake, candy, cappuccino, cereal, chardonnay,
      cheese, cheeseburger, chicken, chips, chocolate, cider, cocktail, coffee, coke, cola, combo,
      cookie, corkage, covers, crab, crisps, curry, dessert, dine in, dinner, draught, drink,
      drive thru, dumpling, eat in, egg, entree, espresso, fish, fries, fruit, gin, gratuity, ham,
      happy hour, ipa, juice, kebab, lager, lamb, lasagne, latte, lemonade, lobster, lunch,
      macchiato, margarita, masala, meal, merlot, milk, mocha, mojito, muffin, naan, nachos,
      noodle, omelette, onion, oyster, pancake, pasta, penne, pepsi, pie, pint, pizza, pork,
      potato, prawn, prosecco, ramen, ribs, rice, risotto, roll, salad, salmon, sandwich, sausage,
      server, shake, shrimp, smoothie, snack, soda, soup, spaghetti, sprite, starter, steak,
      sushi, table, taco, take out, takeaway, tea, to go, toast, tofu, tomato, tuna, vegetable,
      vodka, waffle, waiter, whisky, wine, wings, yogurt`,
  },
  Travel: {
    businesses: `
      air lines, airline, airways, aparthotel, bed and breakfast, car hire, car rental,
      guest house, guesthouse, hostel, hotel, inn, motel, rent a car, resort, suites, tours,
      travel`,
    purchases: `
      accommodation, airfare, arrival, baggage, boarding pass, booking reference, business class,
      check in, city tax, departure, e ticket, economy class, flight, folio, guest room,
      itinerary, lodging, night, nightly, occupancy tax, passenger, rental agreement, reservation,
      resort fee, room charge, room no, room number, room rate, room type, tourist tax`,
  },
  Transport: {
    businesses: `
      auto parts, auto repair, bus, cab, car park, car wash, coaches, ferry, filling station,
      fuel, garage, gas station, limousine, oil, parking, petrol, petroleum, rail, railway,
      service station, taxi, tires, tollway, trains, transit, transport, transportation, turnpike,
      tyres`,
    purchases: `
      adblue, bus, cab, car park, car wash, carriage, charging session, dashboard, day pass,
      diesel, drop off, entry time, ev charging, exit time, fare, fuel, gallon, gasoline, journey,
      licence plate, license plate, litres, medallion, mileage, octane, off peak, oil change,
      one way, parked, parking, pay and display, pay on foot, pay station, petrol, pickup,
      platform, price gal, pump, rail, railcard, regular gas, return ticket, ride, round trip,
      single ticket, taxi, toll, tolls, train, tram, travelcard, trip, unld, unleaded, vehicle,
      zone`,
  },
  Office: {
    businesses: `
      books, bookshop, bookstore, copy center, courier, coworking, office products,
      office supplies, post office, postal service, print shop, printing, stationers, stationery`,
    purchases: `
      ballpoint, binder, business cards, cartridge, copies, copy paper, envelope,
      first class mail, folder, highlighter, hot desk, ink, laminating, marker, meeting room,
      notepad, paper, parcel, pen, pencil, photocopy, postage, priority mail, stamps, stapler,
      stationery, sticky notes, toner, whiteboard`,
  },
  Software: {
    businesses: `
      cloud, hosting, labs, saas, software, web services`,
    purchases: `
      add on, annual plan, antivirus, api, app store, backup, bandwidth, billing period,
      business plan, cloud, compute, data transfer, database, date paid, dedicated server, dns,
      domain, hosting, in app, ip address, licence key, license key, mailbox, monthly plan,
      per user, plugin, premium plan, pro plan, proration, recurring, renewal, saas, seats,
      software, ssl, starter plan, storage, subscription, team plan, tokens, traffic,
      user license, virtual server, vpn, vps, workspace, yearly`,
  },
  Utilities: {
    businesses: `
      broadband, communications, electric, electricity, energy, mobile, power, telecom,
      telecommunications, utilities, utility, water company, waterworks, wireless`,
    purchases: `
      airtime, broadband, data plan, delivery charges, electricity, fiber internet, full fibre,
      heating, internet service, kwh, line rental, meter number, meter reading, mobile plan,
      natural gas, phone bill, roaming, service address, sewer, standing charge, supply address,
      supply charge, therms, wastewater, water usage`,
  },
  Equipment: {
    businesses: `
      appliances, building supplies, camera, computer, electrical, electronics, furniture,
      hardware, home improvement, lumber, tools`,
    purchases: `
      adapter, batteries, battery, bulb, cable, camera, charger, computer, desk, drill, hammer,
      hard drive, hdmi, headphones, headset, imei, ipad, iphone, keyboard, ladder, lamp, laptop,
      led, lens, macbook, memory card, microphone, monitor, mouse, office chair, pliers, printer,
      router, scanner, screw, screwdriver, serial number, smartphone, speaker, ssd, tablet, tool,
      tripod, usb, webcam, wrench`,
  },
  Other: {
    businesses: `
      accountants, barber, beauty, chemist, cinema, cleaners, clinic, clothing, consulting,
      cosmetics, dental, drugstore, fashion, fitness, florist, gifts, gym, hospital, insurance,
      jewellery, jewelry, laundry, law firm, museum, optician, pharmacy, salon, shoes, theater,
      theatre, toys`,
    purchases: `
      admission, advertising, consultancy, consulting, donation, dress, flowers, haircut,
      insurance premium, jacket, jeans, legal fees, lipstick, mascara, perfume, prescription,
      professional services, shampoo, shirt, socks, toothpaste, tuition`,
  },
};
