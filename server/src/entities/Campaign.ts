import {Column, Entity, PrimaryGeneratedColumn} from 'typeorm';

@Entity('campaign')
export class Campaign {
    @PrimaryGeneratedColumn('identity', {type: 'bigint', generatedIdentity: 'BY DEFAULT'})
    id!: string;

    @Column('text')
    title!: string;

    @Column('integer')
    mealsGoal!: number;

    @Column('integer')
    mealsCount!: number;

    @Column('boolean')
    active!: boolean;

    @Column('date')
    endsAt!: string;
}
